// expo-crypto's web version builds base64 a byte at a time, which stalls a save on a large store.
export async function toBase64(encrypted) {
  const blob = new Blob([await encrypted.combined('bytes')]);
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result.slice(reader.result.indexOf(',') + 1));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}
