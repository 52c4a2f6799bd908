import { gzipSync } from 'node:zlib';
import type { AxiosInstance } from 'axios';
import { createAxiosTransport } from '../../src/mobile/platform/http';

/** The production transport, compressing with zlib as the network layers of iOS and Android do. */
export function createGzipTransport(client?: AxiosInstance) {
  return createAxiosTransport(text => new Uint8Array(gzipSync(text)).buffer, client);
}
