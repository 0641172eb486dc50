export default { '3x45': '3×45 test', 'fskt-10': 'FSKT-10', 'fskt-mult': 'FSKT-mult' } as const;
