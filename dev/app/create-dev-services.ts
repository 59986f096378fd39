import { createDeviceServices } from '../../apps/mobile/src/services/device/create-device-services';
import type { Services, SqlConnection } from '../../apps/mobile/src/services/services';
import { createDemoSeed } from '../demo-data/demo-seed';
import { applySeed } from '../demo-data/seed';

/** The device's services, plus the seed data and faults that the launch options ask for. */
export function createDevServices(): Services {
  const services = createDeviceServices();
  const demoSeed =
    process.env.EXPO_PUBLIC_DEMO_DATA === '1'
      ? createDemoSeed(services.getNowMs(), 'ar')
      : undefined;
  const { apiUrl, seed = demoSeed } = globalThis.miqdarLaunchOptions ?? {};
  services.httpClient.defaults.baseURL = apiUrl ?? process.env.EXPO_PUBLIC_API_URL;

  return {
    ...services,
    async openSqlConnection() {
      const connection = await services.openSqlConnection();
      const tableRows = await connection.query('SELECT name FROM sqlite_schema', []);
      if (seed !== undefined && tableRows.length === 0) {
        await applySeed(seed, connection, services);
      }
      return addSqlFaults(connection);
    },
  };
}

function addSqlFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    query(sql, parameters) {
      const fault = globalThis.miqdarLaunchOptions?.sqlFault;
      if (fault === undefined || !new RegExp(fault.pattern, 'i').test(sql)) {
        return connection.query(sql, parameters);
      }
      return fault.kind === 'reject'
        ? Promise.reject(new Error(`sqlFault matched ${fault.pattern}`))
        : new Promise(() => {});
    },
  };
}
