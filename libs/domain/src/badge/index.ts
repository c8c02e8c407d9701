export * from './badgeProgress';
export * from './weeklyRanking';
