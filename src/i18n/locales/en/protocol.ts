export default { '3x45': '3×45 test' } as const;
