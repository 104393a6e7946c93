import { writeCodeList } from './code-list';

await writeCodeList();
