import { COUNTRY_CODES, COUNTRY_NAMES, RELATIONS } from '@miqdar/api-contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ConsoleContext } from '../console-context';
import { sendCsv } from '../csv-download';
import { findOption, readTextFields } from '../http/forms';
import { readId, requireUuid } from '../http/not-found';
import { redirectWithNotice } from '../http/rendering';
import {
  deleteRegistration,
  listAllRegistrations,
  listRegistrations,
  type RegistrationFilter,
} from './registration-queries';

const FILTER_NAMES = ['search', 'country', 'relation', 'page'] as const;

function readFilter(request: FastifyRequest): RegistrationFilter {
  const query = readTextFields(request.query, FILTER_NAMES);
  return {
    ...query,
    country: findOption(COUNTRY_CODES, query.country),
    relation: findOption(RELATIONS, query.relation),
  };
}

export function registerRegistrationRoutes(
  server: FastifyInstance,
  { database, config }: ConsoleContext,
): void {
  // The Swedish date format is ISO 8601, which Excel reads the same way in every locale.
  const isoDateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: config.timeZone });

  server.get('/registrations', async (request, reply) => {
    const filter = readFilter(request);
    const page = await listRegistrations(database, filter);
    return reply.view('registrations', { filter, ...page, countryNames: COUNTRY_NAMES });
  });

  server.get('/registrations/export.csv', async (request, reply) => {
    const { columns, relations } = request.strings.registrations;
    const { name, country, relation, childBirthYear, phone, createdAt } = columns;
    const rows = await listAllRegistrations(database, readFilter(request));
    return sendCsv(reply, 'miqdar-registrations.csv', [
      [name, country, relation, childBirthYear, phone, createdAt],
      ...rows.map((row) => [
        row.name,
        COUNTRY_NAMES[row.country][request.language],
        relations[row.relation],
        row.childBirthYear,
        row.phone,
        isoDateFormat.format(row.createdAt),
      ]),
    ]);
  });

  server.post('/registrations/:id/delete', async (request, reply) => {
    await deleteRegistration(database, requireUuid(readId(request)));
    const filterQuery = new URLSearchParams(readTextFields(request.query, FILTER_NAMES));
    return redirectWithNotice(reply, `/registrations?${filterQuery}`, 'registrationDeleted');
  });
}
