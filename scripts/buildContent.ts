// Usage: npm run build:content
// Compiles and validates content/, then writes the library that the app bundles.
import { writeFileSync } from 'node:fs';
import { CATEGORY_SOURCES } from '../content/categories';
import { compileLibrary } from './content/compileLibrary';
import { serializeLibrary } from './content/serializeLibrary';

const OUTPUT_PATH = 'src/data/exercises.json';

const library = compileLibrary(CATEGORY_SOURCES);
writeFileSync(OUTPUT_PATH, serializeLibrary(library));
console.log(`Wrote ${library.exercises.length} exercises to ${OUTPUT_PATH}`);
