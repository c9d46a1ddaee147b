/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Child, CSSProperties } from 'hono/jsx';

/** Outlook for Windows uses Times New Roman unless it has the first font of the list. */
export const SERIF_FONTS = "'Palatino Linotype', Palatino, P052, Georgia, serif";
const SANS_FONTS = 'Arial, Helvetica, sans-serif';

interface StyledProps {
  style?: CSSProperties;
  children?: Child;
}

interface TextProps {
  tag?: 'p' | 'h1';
  /** The font size in pixels. */
  size: number;
  color: string;
  style?: CSSProperties;
  children: Child;
}

interface LinkProps {
  href: string;
  color: string;
  children: Child;
}

export function Table({ style, children }: StyledProps): JSX.Element {
  return (
    <table
      role="presentation"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style={{ tableLayout: 'fixed', ...style }}
    >
      {children}
    </table>
  );
}

export function Row({ style, children }: StyledProps): JSX.Element {
  return (
    <tr>
      <td align="center" style={{ padding: '26px 20px', ...style }}>
        {children}
      </td>
    </tr>
  );
}

/** Sets every font property, because mail clients do not inherit them through tables. */
export function Text({ tag: Tag = 'p', size, color, style, children }: TextProps): JSX.Element {
  const font = { fontFamily: SANS_FONTS, fontSize: `${size}px`, lineHeight: '145%', color };
  return (
    <Tag style={{ margin: 0, wordBreak: 'break-word', textWrap: 'balance', ...font, ...style }}>
      {children}
    </Tag>
  );
}

/** Keeps the line breaks of text that a host wrote, and gives each line its own direction. */
export function Lines({ text }: { text: string }): JSX.Element {
  return (
    <>
      {text.split(/\r?\n/).map((line, index) => (
        <>
          {index > 0 && <br />}
          <span dir="auto">{line}</span>
        </>
      ))}
    </>
  );
}

export function Link({ href, color, children }: LinkProps): JSX.Element {
  return (
    <a href={href} style={{ display: 'inline-block', padding: '12px 5px', color }}>
      {children}
    </a>
  );
}

/** The cell has the fill and the border, because Outlook for Windows does not pad links. */
export function ButtonCell({
  href,
  color,
  fillColor,
  borderColor,
  width,
  children,
}: LinkProps & { fillColor: string; borderColor: string; width: string }): JSX.Element {
  const cellStyle = {
    border: `1px solid ${borderColor}`,
    borderRadius: '25px',
    backgroundColor: fillColor,
    msoPaddingAlt: '14px 0',
  };
  const linkStyle = {
    display: 'block',
    padding: '14px 0',
    color,
    font: `bold 16px/20px ${SANS_FONTS}`,
    textDecoration: 'none',
  };
  return (
    <td width={width} style={{ padding: '0 3px' }}>
      <Table style={{ borderCollapse: 'separate' }}>
        <tr>
          <td align="center" style={cellStyle}>
            <a href={href} style={linkStyle}>
              {children}
            </a>
          </td>
        </tr>
      </Table>
    </td>
  );
}

export function PrimaryButton({ href, color, children }: LinkProps): JSX.Element {
  return (
    <Table style={{ maxWidth: '260px' }}>
      <tr>
        <ButtonCell href={href} width="100%" color="#ffffff" fillColor={color} borderColor={color}>
          {children}
        </ButtonCell>
      </tr>
    </Table>
  );
}
