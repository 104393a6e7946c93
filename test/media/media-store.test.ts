import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DirectoryStorage } from '../../dev/stand-ins/storage';
import { testMediaStore } from './media-store-suite';

const directory = mkdtempSync(path.join(tmpdir(), 'tele-bucket-'));
afterAll(() => rmSync(directory, { recursive: true }));

testMediaStore(() => new DirectoryStorage(directory));
