import { bundleFunctions, lockDependencies, NOT_FOR_PRODUCTION } from './functions-bundle';

const folder = process.argv[2] ?? 'functions/lib';

void bundleFunctions('functions/src/index.ts', folder, NOT_FOR_PRODUCTION).then(() => lockDependencies(folder));
