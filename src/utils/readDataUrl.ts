export function readDataUrl(blob: Blob, contentType: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    // On Android a downloaded blob has no type, and the share sheet lists apps by type.
    reader.readAsDataURL(blob.slice(0, blob.size, contentType));
  });
}
