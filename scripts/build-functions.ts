import { bundleFunctions, NOT_FOR_PRODUCTION } from './functions-bundle';

void bundleFunctions('functions/src/index.ts', process.argv[2] ?? 'functions/lib', NOT_FOR_PRODUCTION);
