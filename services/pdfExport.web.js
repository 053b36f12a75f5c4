// A browser has no share sheet for files: both actions print the frame that holds the page.
async function printFrame() {
  document.getElementById('pdf-frame').contentWindow.print();
  return 'unconfirmed';
}

export { printFrame as savePdf, printFrame as sharePdf };
