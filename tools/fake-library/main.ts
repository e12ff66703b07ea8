// Runs the stand-in DAISY Online service: npm run fake-library -- [FAILURE]
import { FAILURES } from './failures';
import { PATRON } from './protocol';
import { startFakeLibrary } from './server';

const [name] = process.argv.slice(2);
const failure = FAILURES.find((each) => each === name) ?? null;
if (name && !failure) {
  console.error(`The failures are: ${FAILURES.join(', ')}`);
  process.exit(2);
}

const service = await startFakeLibrary(Number(process.env.PORT ?? 8082));
service.failure = failure;
// A browser sends the session's cookie only if the app and the service have one host name.
console.log(`Address:  ${service.url.replace('127.0.0.1', 'localhost')}`);
console.log(`Username: ${PATRON.username}\nPassword: ${PATRON.password}`);
