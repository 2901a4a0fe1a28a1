// Asks a slip's host for its format. The host is the operator's bank, so these
// requests bypass `ApiClient` and never carry the session token.

import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { SlipViewerProps } from '../ports/slipViewer';
import { REQUEST_TIMEOUT_MS } from './apiClient';

export type SlipFormat = SlipViewerProps['format'];

// Object stores label a PDF as a generic download unless told otherwise.
const PDF_CONTENT_TYPE = /^\w+\/((x-)?pdf|octet-stream)\b/i;

async function fetchSlipHeaders(
  url: string,
  signal: AbortSignal
): Promise<AxiosResponse['headers']> {
  const config: AxiosRequestConfig = {
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
  };
  const response = await axios.head(url, { ...config, validateStatus: null });
  if (response.status === 200 && response.headers['content-type']) {
    return response.headers;
  }

  // A URL that is signed for GET refuses HEAD.
  const { headers } = await axios.get(url, {
    ...config,
    headers: { Range: 'bytes=0-0' },
    responseType: 'arraybuffer',
  });
  return headers;
}

export async function detectSlipFormat(
  url: string,
  signal: AbortSignal
): Promise<SlipFormat> {
  const headers = await fetchSlipHeaders(url, signal);
  return PDF_CONTENT_TYPE.test(String(headers['content-type']))
    ? 'pdf'
    : 'html';
}
