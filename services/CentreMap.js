export default function CentreMap() {
  return null;
}
