import type { rules as english } from '../en/rules';
import type { Japanese } from '../japanese';

export const rules: Japanese<typeof english> = {
  title: 'あそびかた',
  games: {
    'monk-flip': { title: '坊主めくり', summary: '運だめし' },
    scattered: { title: 'ちらし取り', summary: '個人戦' },
    'two-team': { title: '源平合戦', summary: 'チーム戦' },
  },
  playMonkFlip: '坊主めくりで あそぶ',
  returnToGame: 'ゲームにもどる',
  openReciter: '読み上げの準備へ',
  cards: {
    title: '札は 2しゅるい',
    body: '読み札は アプリが読みます。\n用意するのは 取り札だけです。',
    spelling:
      '取り札は むかしの かなづかいで、濁点が ありません。「きょう」は 「けふ」と 書かれています。',
    readingCard: { title: '読み札', body: '絵と、歌のぜんぶ' },
    takingCard: { title: '取り札', body: '歌の後半 （下の句）' },
  },
  monkFlip: {
    flip: {
      title: '1枚ずつ めくる',
      body: 'ふせて積んだ 読み札 100枚（山札）を、\nアプリの中で 順番に めくります。\n字が読めなくても あそべます。',
      diagram: '4人が 山札と場をかこんでいる図',
    },
    move: { title: '出た絵で 札がうごく', body: '「場」は、まんなかの 札おき場です。' },
    win: {
      title: '札の多い人が 勝ち',
      body: '山札がなくなったら、かぞえます。\n場にのこった札は かぞえません。',
    },
    nobleman: {
      title: 'その札を もらう',
      body: '黒いぼうしの 男の人',
      diagram: '殿の札が 自分のところへ来る図',
    },
    princess: {
      title: '場の札も\nぜんぶもらう',
      body: '長いかみの 女の人',
      diagram: '場の札が 自分のところへ来る図',
    },
    monk: {
      title: '自分の札を\nぜんぶ場へ',
      body: 'まるい頭や ずきんの人',
      diagram: '自分の札が 場へ出る図',
    },
    empressNote: '持統天皇は、姫でも 天皇でもあります。\n蝉丸ルールなしなら、蝉丸は 坊主です。',
  },
  scattered: {
    arrange: {
      title: '取り札を ちらす',
      body: '100枚を おもてにして ひろげ、\n札をかこんで すわります。',
      diagram: '4人が ちらした札をかこみ、読み手の声を聞いている図',
    },
    take: {
      title: '読まれた歌の札を 取る',
      body: 'はじめに 前半（上の句）、\nつぎに 後半（下の句）が 読まれます。\n下の句の札を さがします。\n先に さわった人が もらえます。\nおぼえていれば、上の句で 取れます。',
    },
    fault: {
      title: 'お手つきは 1回休み',
      body: 'ちがう札に さわったら お手つきです。\nつぎの歌は 休みます。',
    },
    win: { title: '札の多い人が 勝ち', body: '100首を 読みおえたら、かぞえます。' },
  },
  twoTeam: {
    arrange: {
      title: '2チームに分かれて ならべる',
      body: '源氏と平氏に 分かれます。\n取り札を 50枚ずつ、自分たちに向けて 3段に ならべます。',
      diagram: '2チームが 3段の札をはさんで向かい合う図',
    },
    take: {
      title: '読まれた歌の札を 取る',
      body: 'はじめに 前半（上の句）、\nつぎに 後半（下の句）が 読まれます。\n下の句の札を、相手の前からも さがします。\n先に さわった人が 取ります。\nおぼえていれば、上の句で 取れます。',
    },
    send: {
      title: '札を 送る',
      body: '相手の前の札を 取ったら、自分たちの札を 1枚 相手に 送ります（送り札）。\nちがう札に さわったら お手つきです。相手から 1枚 うけとります。',
      diagram: '自分の札を1枚 相手に送る図',
    },
    win: { title: '先に 札がなくなれば 勝ち', body: '自分たちの前の札を へらしましょう。' },
  },
};
