import { range } from 'es-toolkit/math/range';
import { View } from 'react-native';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** Stands where a list of Rows will be. */
export function SkeletonRows({ count = 5 }: { count?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {range(count).map((index) => (
        <Card key={index} className="mx-4 mb-2.5 flex-row items-center gap-3 p-3">
          <Skeleton className="h-14 w-14 rounded-full" />
          <View className="flex-1 gap-2.5">
            <Skeleton className={index % 2 ? 'h-3.5 w-1/3' : 'h-3.5 w-1/2'} />
            <Skeleton className={index % 2 ? 'h-3 w-4/5' : 'h-3 w-2/3'} />
          </View>
        </Card>
      ))}
    </View>
  );
}
