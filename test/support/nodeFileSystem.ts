import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { copyFile, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

// Node implementation of the subset of expo-file-system that the native media adapter uses.

export const Paths = { document: '' };

export class File {
  readonly uri: string;
  private readonly path: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
    this.path = fileURLToPath(this.uri);
  }

  get exists() {
    return existsSync(this.path);
  }

  get parentDirectory() {
    return { create: () => mkdirSync(dirname(this.path), { recursive: true }) };
  }

  copy(destination: File) {
    return copyFile(this.path, destination.path);
  }

  delete() {
    rmSync(this.path);
  }

  async upload(url: string, options: { httpMethod: string; headers: Record<string, string> }) {
    const body = await readFile(this.path);
    return fetch(url, { method: options.httpMethod, headers: options.headers, body });
  }
}
