// A phone builds the page only when it is shared or saved.
export default function PrintedPage() {
  return null;
}
