const { loadModule } = require('../loadModule');

loadModule(require.resolve('./command')).then(({ runCommand }) =>
  // npm runs scripts in the project directory and passes the caller's as INIT_CWD.
  runCommand(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd()),
);
