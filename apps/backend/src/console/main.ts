import { onShutdownSignal, runMain } from '../process';
import { loadConsoleConfig } from './console-config';
import { startConsole } from './start-console';

runMain(async () => {
  const config = loadConsoleConfig(process.env);
  const { accessUrl, close } = await startConsole(config);
  onShutdownSignal(close);
  console.log(`Content console (time zone ${config.timeZone}): ${accessUrl}`);
});
