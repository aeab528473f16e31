import { bundleFunctions } from './stack/bundleFunctions';

await bundleFunctions('functions/src/index.ts', 'functions/dist/index.js');
