import { serviceRoutes, type Service } from '@campus/contract/services';
import { patchQuery } from './query.store';
import { write } from './writes.store';

export const SERVICE_QUERIES = [
  serviceRoutes.get,
  serviceRoutes.list,
  serviceRoutes.tags,
  serviceRoutes.recommended,
];

const showFeedback = (id: string, useful: boolean | null): void =>
  patchQuery(serviceRoutes.get, ({ service }) => ({
    service: service.id === id ? { ...service, useful } : service,
  }));

/** Shows at once, and goes back if the server refuses it. */
export async function rateService(service: Service, useful: boolean | null): Promise<void> {
  showFeedback(service.id, useful);
  try {
    await write(
      serviceRoutes.rate,
      { params: { id: service.id }, body: { useful } },
      { label: `Feedback on ${service.name}`, refresh: SERVICE_QUERIES }
    );
  } catch (refusal) {
    showFeedback(service.id, service.useful);
    throw refusal;
  }
}
