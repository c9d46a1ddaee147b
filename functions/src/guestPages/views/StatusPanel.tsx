/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Child } from 'hono/jsx';
import { Icon, type IconName } from './Icon';

interface StatusPanelProps {
  icon: IconName;
  heading: string;
  description: string;
  children: Child;
}

export function StatusPanel({
  icon,
  heading,
  description,
  children,
}: StatusPanelProps): JSX.Element {
  return (
    <div class="panel">
      <div class="row" role="status">
        <span class="badge">
          <Icon name={icon} />
        </span>
        <div>
          <h2>{heading}</h2>
          <small>{description}</small>
        </div>
      </div>
      {children}
    </div>
  );
}
