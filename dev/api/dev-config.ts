import { z } from 'zod';
import { parseEnvironment, portSchema, type Environment } from '../../apps/backend/src/config';
import { FEED_STUB_MODES, type StubApiOptions } from './stub-api';

export type DevConfig = {
  /** Null selects the stub API. */
  databaseServerUrl: string | null;
  port: number;
  appPort: number;
  isLanEnabled: boolean;
  /** Null selects the address of the first network interface. */
  lanAddress: string | null;
  hasDemoData: boolean;
  stubOptions: StubApiOptions;
};

const durationSchema = z.coerce.number().int().nonnegative();

const environmentSchema = z.object({
  DATABASE_URL: z.url().optional(),
  PORT: portSchema.default(4000),
  APP_PORT: portSchema.default(8081),
  LAN: z.stringbool().default(false),
  // Expo reads this variable too, so the API and Metro use the same address.
  REACT_NATIVE_PACKAGER_HOSTNAME: z.string().optional(),
  DEMO_DATA: z.stringbool().default(false),
  FEED_STUB: z.enum(FEED_STUB_MODES).default('fixed'),
  // The default exceeds the app's 10-second timeout.
  FEED_DELAY_MS: durationSchema.default(12_000),
  REPLY_DELAY_MS: durationSchema.default(20_000),
});

export function loadDevConfig(environment: Environment): DevConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseServerUrl: variables.DATABASE_URL ?? null,
    port: variables.PORT,
    appPort: variables.APP_PORT,
    isLanEnabled: variables.LAN,
    lanAddress: variables.REACT_NATIVE_PACKAGER_HOSTNAME ?? null,
    hasDemoData: variables.DEMO_DATA,
    stubOptions: {
      feedMode: variables.FEED_STUB,
      feedDelayMs: variables.FEED_DELAY_MS,
      replyDelayMs: variables.REPLY_DELAY_MS,
    },
  };
}
