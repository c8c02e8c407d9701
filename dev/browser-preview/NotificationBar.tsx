import { BRAND_COLORS, FONT_FAMILIES } from '@gleisfunk/mobile-app/src/theme';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PageNotifier } from './pageNotifier';

/** Stands in for the status bar and the notification list of a phone. */
export function NotificationBar({ notifier }: { notifier: PageNotifier }): ReactElement {
  const notifications = useStore(notifier.delivered);
  const [isExpanded, setExpanded] = useState(false);
  const [newest] = notifications;

  return (
    <aside aria-label="System notifications" style={styles.bar}>
      <button
        style={styles.summary}
        aria-expanded={isExpanded}
        onClick={() => setExpanded(!isExpanded)}
      >
        {newest ? `🔔 ${notifications.length} · ${newest.title}` : 'No notifications'}
      </button>
      {isExpanded && (
        <div style={styles.list}>
          {notifications.map(({ id, title, body, target }) => (
            <button
              key={id}
              style={styles.notification}
              onClick={() => {
                setExpanded(false);
                notifier.open(target);
              }}
            >
              <div style={{ fontFamily: FONT_FAMILIES.bold }}>{title}</div>
              {body}
            </button>
          ))}
        </div>
      )}
    </aside>
  );
}

const button: CSSProperties = {
  border: 0,
  cursor: 'pointer',
  font: `13px/18px ${FONT_FAMILIES.regular}, sans-serif`,
};

const styles = {
  bar: { position: 'relative', zIndex: 1, background: BRAND_COLORS.ink },
  summary: {
    ...button,
    display: 'block',
    width: '100%',
    padding: '6px 24px',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    background: 'none',
    color: BRAND_COLORS.white,
  },
  list: {
    position: 'absolute',
    display: 'grid',
    gap: 8,
    boxSizing: 'border-box',
    width: '100%',
    maxHeight: '70vh',
    overflowY: 'auto',
    padding: 8,
    background: BRAND_COLORS.ink,
  },
  notification: {
    ...button,
    padding: 12,
    borderRadius: 14,
    textAlign: 'left',
    background: BRAND_COLORS.white,
    color: BRAND_COLORS.ink,
  },
} satisfies Record<string, CSSProperties>;
