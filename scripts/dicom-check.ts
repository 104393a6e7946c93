import { checkPath } from './dicom-check/check-path';

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run -s dicom:check -- PATH...\nA directory is read as one series.');
  process.exit(2);
}

// npm runs a script in the project's root, and records the caller's directory in INIT_CWD.
process.chdir(process.env.INIT_CWD ?? '.');
for (const inputPath of paths) console.log(JSON.stringify(await checkPath(inputPath)));
