// A valid call of every route and socket event. The access test and the benchmark both run these.
import { accountCases } from './account-cases';
import { communityCases } from './community-cases';
import { messageCases } from './message-cases';
import type { RouteCase } from './world';

export { eventCases } from './message-cases';

export const nameOf = ({ route }: RouteCase): string => `${route.method} ${route.path}`;

export const routeCases: RouteCase[] = [...accountCases, ...messageCases, ...communityCases];
