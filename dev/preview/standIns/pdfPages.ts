// Draws a PDF with pdf.js, because headless Chromium has no PDF plug-in.

import {
  getDocument,
  GlobalWorkerOptions,
  type PDFPageProxy,
} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

const PIXELS_PER_POINT = 3;
const PAGE_STYLE =
  'display: block; width: min(100%, 640px); margin: 0 auto 8px';

GlobalWorkerOptions.workerSrc = workerUrl;

async function renderPdfPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = PAGE_STYLE;

  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) throw new Error('The canvas has no 2D context.');
  await page.render({ canvasContext, viewport }).promise;

  // Screen readers read a canvas's fallback content.
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map(item => ('str' in item ? item.str : ''))
    .join(' ');
  return canvas;
}

export async function renderPdfPages(
  url: string
): Promise<HTMLCanvasElement[]> {
  const loadingTask = getDocument({ url, isEvalSupported: false });
  try {
    const pdf = await loadingTask.promise;
    return await Promise.all(
      Array.from({ length: pdf.numPages }, (_value, index) =>
        pdf.getPage(index + 1).then(renderPdfPage)
      )
    );
  } finally {
    await loadingTask.destroy();
  }
}
