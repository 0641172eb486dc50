import { buildWeb } from './lib/webBuild';
import { serveWeb } from './lib/webServer';

const demo = process.argv.includes('--demo');
// Another port is another origin, which keeps the demo's settings apart from the real ones.
const port = Number(process.env.PORT ?? (demo ? 8082 : 8081));

serveWeb(buildWeb({ demo }), { port }).then(
  ({ url }) => console.log(`Taekwondo Training Tracker${demo ? ' (demo)' : ''} is at ${url}`),
  (error: Error) => {
    console.error(`Could not serve on port ${port}. Set PORT to a free one. ${error.message}`);
    process.exitCode = 1;
  },
);
