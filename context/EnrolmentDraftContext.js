export function EnrolmentDraftProvider({ children }) {
  return children;
}
