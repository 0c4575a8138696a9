export { createTabIcon, renderTabBar } from './TabBar';
