// expo-crypto's web version builds base64 a byte at a time, which stalls a save on a large store.
export async function toBase64(sealed) {
  const blob = new Blob([await sealed.combined('bytes')]);
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result.slice(reader.result.indexOf(',') + 1));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}
