// The entry point of `npm run render`; see docs/render.md.
import { runRenderCommand } from './render/runRenderCommand';

// npm runs scripts in the project root, and records the user's directory in INIT_CWD.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

runRenderCommand(process.argv.slice(2), workingDirectory, console).then((exitCode) => {
  process.exitCode = exitCode;
});
