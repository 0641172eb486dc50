import type { Translation } from '../../translation.types';
import type en from '../en/kickCoaching';

export default {
  weakLeg: { left: 'trái', right: 'phải' },
  finding: {
    noKicks:
      'Không có cú đá nào được tính. Một cú được tính khi bàn chân lên khoảng ngang hông rồi hạ xuống.',
    flagged: 'Camera bỏ lỡ một phần bài, nên đừng dựa vào đó để đánh giá nhịp đá hay độ cân bằng.',
    heldPace: 'Bạn giữ được nhịp suốt các hiệp.',
    someFade: 'Bạn giảm {{pct}} từ hiệp tốt nhất đến hiệp kém nhất, một mức giảm vừa phải.',
    faded: 'Bạn giảm {{pct}} từ hiệp tốt nhất đến hiệp kém nhất. Điều này sẽ lộ ra ở hiệp đấu thứ ba.',
    slowStart: 'Các hiệp chênh nhau {{pct}}, nhưng hiệp cuối không chậm hơn hiệp đầu. Bạn vẫn còn sức.',
    fadesInSet: 'Trong các hiệp, {{seconds}} giây cuối chậm hơn {{seconds}} giây đầu {{pct}}.',
    tooLow_other: '{{count}} cú quá thấp nên không được tính.',
    fewerKicks: 'Chân {{leg}} của bạn đá ít hơn: độ lệch là {{pct}}.',
    quickRecovery: 'Nhịp tim giảm {{count}} bpm trong {{recovery}} giây, bạn hồi phục nhanh.',
    slowRecovery: 'Nhịp tim chỉ giảm {{count}} bpm trong {{recovery}} giây.',
    noRecovery: 'Sau {{recovery}} giây nhịp tim vẫn chưa bắt đầu giảm.',
    emptySet: 'Có một hiệp không có cú đá nào được tính, nên tổng số không nói lên nhiều.',
    decrement: 'Tổng của bạn kém {{pct}} so với năm hiệp ở nhịp tốt nhất.',
    setupSound: 'Cách đặt máy đã ổn: camera đo được tốc độ và độ cao. Hãy giữ nguyên cho bài dài hơn.',
    setupPoor: 'Với cách đặt này camera đếm được nhưng không đo được hết.',
  },
  advice: {
    retest: 'Tiếp theo: xem lại vị trí camera và ánh sáng, rồi kiểm tra lại khi đã khỏe.',
    intervals: 'Tiếp theo: mỗi tuần hai buổi, đá đích 6 × 20 giây hết tốc độ, nghỉ 40 giây.',
    allOut: 'Tiếp theo: đá hết sức ngay từ giây đầu của hiệp 1, đừng để dành sức.',
    height: 'Tiếp theo: tập với đích đặt ngang hông và nâng gối lên trước.',
    weakLeg: 'Tiếp theo: bắt đầu mỗi bài đá đích bằng chân {{leg}} và tập chân đó thêm một hiệp.',
    aerobic: 'Tiếp theo: mỗi tuần thêm hai buổi chạy nhẹ 30 phút để hồi phục nhanh hơn giữa các hiệp.',
    restFirst: 'Tiếp theo: có thể do mệt, nên hãy tập nhẹ vài ngày trước khi đổi giáo án.',
    carryOn: 'Tiếp theo: giữ nguyên giáo án và kiểm tra lại sau ba tuần.',
    whenFresh: 'Tiếp theo: làm lại trọn bài vào một ngày bạn thấy khỏe.',
  },
  child: {
    someFade: 'Em chậm lại một chút ở cuối. Ai cũng vậy.',
    faded: 'Em bắt đầu nhanh rồi mệt dần. Ở tuổi em như vậy là bình thường.',
    decrement: 'Có hiệp nhanh, có hiệp chậm hơn. Ở tuổi em như vậy là bình thường.',
    slowStart: 'Đến cuối em vẫn còn nhiều sức.',
    fadesInSet: 'Những cú đá đầu của em nhanh hơn những cú cuối.',
    fewerKicks: 'Chân {{leg}} của em đá ít lần hơn chân kia.',
    intervals: 'Tiếp theo: chơi các trò đá ngắn trong lớp và nghỉ thật đủ giữa các lượt.',
    allOut: 'Tiếp theo: thử tìm một nhịp mà em giữ được từ đầu đến cuối.',
    weakLeg: 'Tiếp theo: trong lớp hãy đá chân {{leg}} trước để cả hai chân cùng giỏi.',
    restFirst: 'Tiếp theo: khi đang lớn, kết quả lúc lên lúc xuống. Cứ vui tập và thử lại sau vài tuần.',
    carryOn: 'Tiếp theo: cứ vui tập như bây giờ và thử lại sau vài tuần.',
  },
} satisfies Translation<typeof en>;
