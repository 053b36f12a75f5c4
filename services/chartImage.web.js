const PRINT_SCALE = 3;

// view-shot's web version clones the whole page first; the chart's SVG alone is all that is needed.
export async function captureChart(view) {
  const svg = view.querySelector('svg');
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = image.width * PRINT_SCALE;
  canvas.height = image.height * PRINT_SCALE;
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png');
}
