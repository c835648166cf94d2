import { concurrently } from 'concurrently';

import { getVenvProgram, REPOSITORY_DIRECTORY, runVenvProgram, SERVER_DIRECTORY } from './python';

const commands = [
  { name: 'server', command: `"${getVenvProgram('python')}" -m dev.main`, cwd: SERVER_DIRECTORY },
  {
    name: 'app',
    command: 'expo start dev --port 8081',
    cwd: REPOSITORY_DIRECTORY,
    // The preview needs nothing from Expo's servers.
    env: { EXPO_OFFLINE: '1' },
  },
];

runVenvProgram('python', ['-m', 'dev.prepare_database']);
console.log('Porchlight is starting at http://localhost:8081. Ctrl-C stops it.');
concurrently(commands, { killOthersOn: ['failure', 'success'] }).result.catch(() =>
  process.exit(1),
);
