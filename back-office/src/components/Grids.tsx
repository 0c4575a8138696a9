/** The two card layouts of a page. Both collapse at a tablet's width. */
import type { ReactNode } from 'react';
import classes from './components.module.css';

/** A row of equally wide StatCards. */
export function StatGrid({ children }: { children: ReactNode }) {
  return <div className={classes.statGrid}>{children}</div>;
}

/** A wide panel beside a narrow one. */
export function SplitRow({ children }: { children: ReactNode }) {
  return <div className={classes.splitRow}>{children}</div>;
}
