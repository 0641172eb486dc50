import { buildWeb } from './lib/webBuild';

console.log(`The web app is in ${buildWeb({ demo: process.argv.includes('--demo') })}/`);
