import type { ReactElement, ReactNode } from 'react';

import type { ReportBlock, ReportSection } from '@/shared/presentation/report.types';

import { AppText } from '../AppText';
import { Chart } from '../charts/DrawingView';
import { Legend } from '../charts/Legend';
import { Card, VStack } from '../layout';
import { StatGrid } from '../StatGrid';
import { Bars, Remarks, RingSummary, Table } from './blocks';

function Block({ block }: { block: ReportBlock }): ReactElement {
  switch (block.kind) {
    case 'stats':
      return <StatGrid stats={block.stats} />;
    case 'ring':
      return <RingSummary {...block} />;
    case 'bars':
      return <Bars bars={block.bars} />;
    case 'table':
      return <Table head={block.head} rows={block.rows} />;
    case 'chart':
      return (
        <VStack gap="sm">
          <Chart label={block.label} draw={block.draw} />
          {block.legend && <Legend items={block.legend} />}
        </VStack>
      );
    case 'remarks':
      return <Remarks remarks={block.remarks} />;
    case 'text':
      return <AppText kind={block.small ? 'caption' : 'body'}>{block.text}</AppText>;
  }
}

/** One section of a report on screen. `children` are controls that follow its blocks. */
export function ReportCard({
  section,
  children,
}: {
  section: ReportSection;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card title={section.title}>
      {section.blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
      {children}
    </Card>
  );
}
