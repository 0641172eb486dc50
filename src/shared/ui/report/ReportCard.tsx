import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartSpot, ReportBlock, ReportSection } from '@/shared/presentation/report.types';

import { AppText } from '../AppText';
import { Chart, WithWidth } from '../charts/DrawingView';
import { Legend } from '../charts/Legend';
import { Card, VStack } from '../layout';
import { StatGrid } from '../StatGrid';
import { Bars, Remarks, RingSummary, Table } from './blocks';
import { VerdictPanel } from './VerdictPanel';

type OnTap = (spot: ChartSpot) => void;

/** A shortcut for a finger. Whatever it opens needs a button too. */
function TapArea({ onTap, children }: { onTap: OnTap; children: ReactNode }): ReactElement {
  return (
    <WithWidth>
      {(width) => (
        <View
          style={styles.tapArea}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) =>
            onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY, width })
          }
        >
          {children}
        </View>
      )}
    </WithWidth>
  );
}

function Block({ block, onChartTap }: { block: ReportBlock; onChartTap?: OnTap }): ReactElement {
  switch (block.kind) {
    case 'verdict':
      return <VerdictPanel {...block} />;
    case 'stats':
      return <StatGrid stats={block.stats} />;
    case 'ring':
      return <RingSummary {...block} />;
    case 'bars':
      return <Bars bars={block.bars} />;
    case 'table':
      return <Table head={block.head} rows={block.rows} />;
    case 'chart': {
      const chart = <Chart label={block.label} draw={block.draw} />;
      return (
        <VStack gap="sm">
          {onChartTap ? <TapArea onTap={onChartTap}>{chart}</TapArea> : chart}
          {block.legend && <Legend items={block.legend} />}
        </VStack>
      );
    }
    case 'remarks':
      return <Remarks remarks={block.remarks} />;
    case 'text':
      return <AppText kind={block.small ? 'caption' : 'body'}>{block.text}</AppText>;
  }
}

/** One section of a report on screen. `children` are controls that follow its blocks. */
export function ReportCard({
  section,
  onChartTap,
  children,
}: {
  section: ReportSection;
  onChartTap?: OnTap;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card title={section.title}>
      {section.blocks.map((block, index) => (
        <Block key={index} block={block} onChartTap={onChartTap} />
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ tapArea: { pointerEvents: 'box-only' } });
