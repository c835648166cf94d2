import { runVenvProgram } from './python';

runVenvProgram('ruff', ['check']);
runVenvProgram('ruff', ['format', '--check']);
runVenvProgram('lint-imports', []);
runVenvProgram('mypy', []);
runVenvProgram('python', ['-m', 'dev.check_migrations']);
