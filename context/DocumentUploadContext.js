export function DocumentUploadProvider({ children }) {
  return children;
}
