import type { LocalNotification } from '@/domain/reminders/LocalNotification';
import { CATEGORY_BUTTONS, type NotificationAction } from '@/domain/reminders/notificationActions';
import type { TimerStatus } from '@/domain/reminders/timerStatus';
import { SECOND_MS } from '@/domain/timers/countdown';
import { formatCountdown } from '@/domain/timers/formatting';

const OVERLAY_STYLE = 'position: fixed; z-index: 10000; background: #262626; color: white;';
const BUTTON_STYLE =
  'border: 0; background: none; color: inherit; font: 14px/20px system-ui; cursor: pointer;';

function createButton(text: string, style: string, onClick: () => void): HTMLButtonElement {
  const button = document.createElement('button');
  button.textContent = text;
  button.style.cssText = BUTTON_STYLE + style;
  button.onclick = onClick;
  return button;
}

export function createNotificationBanner(
  { title, body, category }: LocalNotification,
  onRespond: (action: NotificationAction | null) => void,
): HTMLElement {
  const banner = document.createElement('div');
  banner.style.cssText = `${OVERLAY_STYLE} top: 8px; left: 8px; right: 8px; z-index: 10001; border-radius: 16px;`;
  const contentStyle =
    'display: block; width: 100%; padding: 12px 16px; text-align: left; white-space: pre-line;';
  const actionStyle = 'padding: 8px 16px 16px; color: #7fdcd5; font-weight: 600;';
  banner.append(
    createButton(`${title}\n${body}`, contentStyle, () => onRespond(null)),
    ...(category ? CATEGORY_BUTTONS[category] : []).map(({ action, label }) =>
      createButton(label, actionStyle, () => onRespond(action)),
    ),
  );
  return banner;
}

function formatTimerStatus(status: TimerStatus, now: number): string {
  const { label, countdown } = now < status.staleAt ? status.current : status.stale;
  const countdownText =
    countdown && formatCountdown(Math.max(0, Math.ceil((countdown.end - now) / SECOND_MS)));
  return [countdownText, label, status.title].filter(Boolean).join(' · ');
}

/** Shows `status` in a strip at the top of the page, as the Live Activity would. Returns its remover. */
export function showTimerStatusStrip(status: TimerStatus, onTap: () => void): () => void {
  const style = `${OVERLAY_STYLE} top: 0; left: 50%; transform: translateX(-50%); max-width: 80%; padding: 0 12px;
    border-radius: 0 0 10px 10px; font-size: 11px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis;`;
  const strip = createButton(formatTimerStatus(status, Date.now()), style, onTap);
  const interval = window.setInterval(() => {
    strip.textContent = formatTimerStatus(status, Date.now());
  }, SECOND_MS);
  document.body.append(strip);
  return () => {
    window.clearInterval(interval);
    strip.remove();
  };
}
