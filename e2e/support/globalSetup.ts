import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { listenOnFreePort } from './ports';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev');
const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

const exportPreview = () =>
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

/** Serves the export, with index.html for every path that is a route and not a file. */
const createPreviewServer = () =>
  createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedPath = path.join(EXPORT_DIRECTORY, pathname);
    const isFile = path.extname(pathname) !== '' && existsSync(requestedPath);
    const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType }).end(await readFile(filePath));
  });

export default async function startPreview() {
  if (process.env.E2E_APP_URL) return;
  if (!process.env.E2E_SKIP_EXPORT) exportPreview();

  const server = createPreviewServer();
  process.env.E2E_APP_URL = `http://127.0.0.1:${await listenOnFreePort(server)}`;
  return () => {
    server.close();
  };
}
