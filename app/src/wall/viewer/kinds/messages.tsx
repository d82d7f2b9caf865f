import { MessagesPanel } from '../MessagesPanel';
import type { WallPanel } from './kind';

export const messages: WallPanel = {
  title: 'Messages and alarms',
  detail: 'What is wrong, and what has been said to the driver',
  span: { columns: 7, rows: 16 },
  least: { width: 280, height: 200 },
  View: ({ subject: { team, car } }) => <MessagesPanel car={car} canSend={team.role === 'crew'} />,
};
