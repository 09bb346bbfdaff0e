import { useTheme } from '@/hooks/use-theme';

const SIGNAL_BAR_HEIGHTS = [4.5, 7, 9.5, 12];

/** Draws what a phone puts over the app, so that a screenshot shows any content under it. */
export function SystemBars() {
  const palette = useTheme().colors;

  return (
    <div className="system-bars" style={{ color: palette.textPrimary }} aria-hidden>
      <div className="status-bar">
        <svg viewBox="0 0 36 15">
          <text y="13">9:41</text>
        </svg>
        <svg viewBox="0 0 54 15">
          {SIGNAL_BAR_HEIGHTS.map((height, index) => (
            <rect key={height} x={index * 5} y={13.5 - height} width="3.2" height={height} rx="1" />
          ))}
          <rect
            x="26.5"
            y="1.5"
            width="24"
            height="12"
            rx="3.8"
            fill="none"
            stroke="currentColor"
            opacity="0.4"
          />
          <rect x="28.5" y="3.5" width="20" height="8" rx="2" />
          <rect x="52" y="5.5" width="1.5" height="4" rx="0.75" opacity="0.4" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
