/** Ramal's mark and name, for a hero-coloured background. */
import markUrl from '../assets/mark.svg';
import classes from './layout.module.css';

export function Brand() {
  return (
    <div className={classes.brand}>
      <img src={markUrl} alt="" width={44} height={44} />
      <span className={classes.sidebarLabel}>Ramal</span>
    </div>
  );
}
