import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { loadConfig, parseEnvironment, portSchema, type Config, type Environment } from '../config';

export type ConsoleConfig = Pick<Config, 'databaseUrl' | 'mediaDirectory' | 'logLevel'> & {
  port: number;
  /** The IANA time zone in which every time is typed and shown. */
  timeZone: string;
  maxVideoMegabytes: number;
};

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = z.object({
  CONSOLE_PORT: portSchema.default(4001),
  CONSOLE_TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be an IANA time zone, such as Africa/Cairo')
    .default(() => Temporal.Now.timeZoneId()),
  CONSOLE_MAX_VIDEO_MB: z.coerce.number().int().positive().default(500),
});

export function loadConsoleConfig(environment: Environment): ConsoleConfig {
  const { databaseUrl, mediaDirectory, logLevel } = loadConfig(environment);
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl,
    mediaDirectory,
    logLevel,
    port: variables.CONSOLE_PORT,
    timeZone: variables.CONSOLE_TIME_ZONE,
    maxVideoMegabytes: variables.CONSOLE_MAX_VIDEO_MB,
  };
}
