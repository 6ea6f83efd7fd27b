import { toDataURL } from 'qrcode';
import type { ReactNode } from 'react';
import type { CommandName } from './commands';

export type Action = [label: string, command: CommandName, value?: string | number];

/** Buttons that act on the record with this id. */
export function Controls({
  id,
  actions,
  children,
}: {
  id?: string;
  actions: Action[];
  children?: ReactNode;
}): ReactNode {
  return (
    <form method="post">
      <input type="hidden" name="id" value={id} />
      {children}{' '}
      {actions.map(([label, command, value]) => (
        <button key={label} name={command} value={value}>
          {label}
        </button>
      ))}
    </form>
  );
}

export async function codeFigure(code: string, caption: string): Promise<ReactNode> {
  return (
    <figure key={code}>
      <img alt="" width={120} height={120} src={await toDataURL(code)} />
      <figcaption>
        <code>{code}</code>
        <br />
        {caption}
      </figcaption>
    </figure>
  );
}
