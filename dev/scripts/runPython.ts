import { runVenvProgram } from './python';

runVenvProgram('python', process.argv.slice(2));
