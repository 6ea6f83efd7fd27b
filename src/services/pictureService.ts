/** A browser downloads it, or shows it in a new tab when it is another site's. */
export async function savePng(fileName: string, uri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName, target: '_blank' }).click();
}
