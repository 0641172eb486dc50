import type { Translation } from '../../translation.types';
import type en from '../en/run';

export default {
  pace: 'Nhịp độ',
  average: 'Trung bình {{pace}}',
  route: 'Lộ trình bạn đã chạy',
  noRoute: 'Lộ trình sẽ hiện khi bạn di chuyển.',
  splits: 'Từng kilômét',
  noSplits: 'Chặng đầu tiên hiện ở 1 {{unit}}.',
  keepOpen: 'Hãy giữ trang này mở. Trình duyệt dừng GPS khi màn hình khóa.',
  gps: {
    good: 'GPS sẵn sàng',
    searching: 'Đang tìm GPS. Hãy ra chỗ thoáng.',
    lost: 'Mất GPS. Thời gian vẫn chạy.',
  },
  treadmill: {
    speed: 'Tốc độ',
    otherSpeed: 'Nhập theo máy chạy',
    slower: 'Chậm hơn',
    faster: 'Nhanh hơn',
    hint: 'Chỉnh tốc độ mỗi khi máy đổi, hoặc chỉ cần nhập quãng đường lúc kết thúc.',
    typedHint: 'Theo màn hình máy chạy. Số này thay cho quãng đường tính từ tốc độ.',
    other: 'Khác',
  },
  location: {
    denied:
      'Chạy ngoài trời cần vị trí để đo quãng đường và nhịp độ, nhưng quyền đã bị từ chối. Hãy cho phép trong Cài đặt. Lộ trình chỉ nằm trên thiết bị này.',
    deniedInBrowser:
      'Chạy ngoài trời cần vị trí để đo quãng đường và nhịp độ, nhưng quyền đã bị từ chối. Hãy cho phép vị trí cho trang này bằng biểu tượng cạnh thanh địa chỉ.',
    approximate:
      'Bạn chỉ cho phép vị trí gần đúng nên không đo được buổi chạy. Hãy bật vị trí chính xác trong Cài đặt.',
    servicesOff: 'Định vị đang tắt trên thiết bị này. Hãy bật lên để ghi buổi chạy ngoài trời.',
    unsupported:
      'Thiết bị này không cung cấp vị trí cho ứng dụng. Hãy dùng Chạy máy, hoặc ghi lại sau khi chạy.',
  },
  distance: 'Quãng đường',
  moving: 'Di chuyển {{time}}',
  mayLock: 'Bạn có thể khóa màn hình. Buổi chạy tiếp tục cho đến khi bạn kết thúc.',
  pause: 'Tạm dừng',
  resume: 'Chạy tiếp',
  paused: 'Đang tạm dừng. Không cộng quãng đường.',
  typedHint: 'GPS đo được {{distance}}. Chỉ nhập số khác nếu bạn biết chính xác hơn.',
  note: {
    lost: 'Không có GPS trong {{time}}.',
    straightLine: 'Đoạn đó được tính tối đa bằng đường thẳng.',
    ride: 'Trong {{time}} bạn di chuyển quá nhanh so với chạy bộ. Đoạn đó không được cộng.',
    typeLater: 'Bạn có thể nhập quãng đường khi kết thúc.',
    paceOfRest: 'Nhịp độ tính theo phần còn lại.',
    corrected: 'Quãng đường là số đã nhập hoặc số của đồng hồ.',
  },
  report: {
    movingTime: 'Thời gian di chuyển',
    splitsKey: '≈ đánh dấu chặng không được đo trọn vẹn.',
    routeKey: 'Nét đứt là đoạn mất tín hiệu, tạm dừng hoặc đi xe.',
    route: 'Lộ trình',
  },
  start: {
    waiting: {
      title: 'Đang tìm GPS',
      message: 'Hãy đứng nơi thoáng. Thường chỉ mất vài giây.',
      action: 'Bắt đầu khi chưa có GPS',
    },
    ready: {
      title: 'GPS đã sẵn sàng',
      message: 'Buổi chạy được tính từ bước đầu tiên.',
      action: 'Bắt đầu chạy',
    },
  },
  notice: {
    title: 'Chạy ngoài trời',
    text: 'GPS đang đo buổi chạy của bạn.',
  },
  spoken: {
    metric: 'Ki-lô-mét {{n}}.',
    imperial: 'Dặm {{n}}.',
    minutes_other: '{{count}} phút',
    seconds_other: '{{count}} giây',
  },
} satisfies Translation<typeof en>;
