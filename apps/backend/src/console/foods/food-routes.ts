import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { unpublishFood } from '../../feed/foods';
import type { ConsoleContext } from '../console-context';
import { findOption, readTextFields, validateForm, type FormErrors } from '../http/forms';
import { readId, requireFound } from '../http/not-found';
import { redirectWithNotice } from '../http/rendering';
import { PAGE_SIZE, calculatePagination } from '../list-queries';
import type { FoodWarning } from './food-changes';
import { createFoodSchema, FOOD_FIELD_NAMES, type FoodFieldName } from './food-fields';
import { FOOD_STATUSES, type FoodEntry, type FoodListLoader } from './food-list';
import { createFoodViewHelpers } from './food-view';
import { getFoodVersion, saveFood } from './save-food';

type EditorState = {
  entry?: FoodEntry;
  values?: Record<FoodFieldName, string>;
  errors?: FormErrors;
  warnings?: FoodWarning[];
  confirmation?: string;
};

function renderEditor(reply: FastifyReply, state: EditorState): FastifyReply {
  return reply.view('foods/editor', {
    ...createFoodViewHelpers(reply.request.language),
    values: state.entry?.food ?? {},
    version: getFoodVersion(state.entry),
    ...state,
  });
}

export function registerFoodRoutes(
  server: FastifyInstance,
  { database }: ConsoleContext,
  loadFoodList: FoodListLoader,
): void {
  async function getEntry(request: FastifyRequest): Promise<FoodEntry> {
    const foodList = await loadFoodList(database);
    return requireFound(foodList.entriesById.get(readId(request)));
  }

  async function submitEditor(
    { body, strings }: FastifyRequest,
    reply: FastifyReply,
    entry?: FoodEntry,
  ): Promise<FastifyReply> {
    const values = readTextFields(body, FOOD_FIELD_NAMES);
    const form = validateForm(createFoodSchema(strings), values);
    if (form.kind === 'invalid') {
      return renderEditor(reply.code(422), { entry, values, errors: form.errors });
    }

    const result = await saveFood(database, loadFoodList, {
      id: entry?.food.id,
      fields: form.data,
      ...readTextFields(body, ['version', 'confirmation']),
    });
    if (result.kind === 'conflict') {
      const errors = { form: strings.validation.editConflict };
      return renderEditor(reply.code(409), { entry, values, errors });
    }
    if (result.kind === 'unconfirmed') {
      const { warnings, confirmation } = result;
      return renderEditor(reply.code(409), { entry, values, warnings, confirmation });
    }
    return redirectWithNotice(reply, `/foods/${result.id}`, 'published');
  }

  server.get('/foods', async (request, reply) => {
    const query = readTextFields(request.query, ['search', 'category', 'status', 'page']);
    const filter = { ...query, status: findOption(FOOD_STATUSES, query.status) };
    const foodList = await loadFoodList(database);
    const matches = foodList
      .search(filter.search)
      .filter(({ food }) => filter.category === '' || food.category === filter.category);
    const counts = { bundled: 0, corrected: 0, added: 0, unpublished: 0 };
    for (const { status } of matches) counts[status] += 1;

    const entries = matches.filter(({ status }) => !filter.status || status === filter.status);
    const pagination = calculatePagination(filter.page, entries.length);
    return reply.view('foods/list', {
      ...createFoodViewHelpers(request.language),
      filter,
      counts,
      pagination,
      rows: entries.slice(pagination.offset, pagination.offset + PAGE_SIZE),
    });
  });

  server.get('/foods/new', (_request, reply) => renderEditor(reply, {}));

  server.post('/foods/new', (request, reply) => submitEditor(request, reply));

  server.get('/foods/:id', async (request, reply) =>
    renderEditor(reply, { entry: await getEntry(request) }),
  );

  server.post('/foods/:id', async (request, reply) =>
    submitEditor(request, reply, await getEntry(request)),
  );

  server.post('/foods/:id/unpublish', async (request, reply) => {
    const { food } = await getEntry(request);
    await unpublishFood(database, food.id);
    return redirectWithNotice(reply, `/foods/${food.id}`, 'unpublished');
  });
}
