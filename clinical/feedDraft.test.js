import { isSavedBy, getTakenAt } from './feedDraft';
import { calculator, minute } from '../tests/support/calculator';
import { atAge, BIRTH_AT } from '../tests/support/examples';

describe('time', () => {
  test('a pre weight lapses after 2 hours, with a notice, on screen or on opening', () => {
    expect(calculator('A').pre('3210').wait(119).send('timePassed').draft().preG).toBe(3210);
    const lapsed = { drafts: [], notice: 'lapsed', values: { pre: '' } };
    expect(calculator('A').pre('3210').wait(120).send('timePassed').state).toMatchObject(lapsed);
    expect(calculator('A').pre('3210').wait(120).restart('A').state).toMatchObject(lapsed);
    expect(calculator('A').pre('3210').wait(120).post('3240').state).toMatchObject(lapsed);
  });

  test('a finished feed never lapses', () => {
    const { values } = calculator('A').pre('3210').post('3238').wait(5000).restart('A').state;
    expect(values).toMatchObject({ pre: '3210', post: '3238' });
  });

  test.each([
    ['3310', { preG: 3310, postG: 3400, takenAt: minute(0) }, '3400'],
    ['3110', { preG: 3110, postG: 3400, takenAt: minute(0) }, '3400'],
    ['3311', { preG: 3311, takenAt: minute(30) }, ''],
    ['3109', { preG: 3109, takenAt: minute(30) }, ''],
  ])('changing 3210 to %s', (text, draft, post) => {
    const typed = calculator('A').pre('3210').post('3400').wait(30).pre(text);
    expect(typed.draft()).toEqual({ id: 'd1', patientId: 'A', ...draft });
    expect([typed.state.values.post, getTakenAt(typed.state)]).toEqual([post, draft.takenAt]);
  });

  test('a chosen time is kept only if it is valid', () => {
    const choose = (from, at) => from.send('timeChosen', { at, birthAt: BIRTH_AT });
    const kept = choose(calculator('A').pre('3210'), minute(-20));
    for (const at of ['', minute(1), atAge(-1)])
      expect(choose(kept, at).draft().measuredAt).toBe(minute(-20));
    expect(choose(kept, null).draft().measuredAt).toBeUndefined();
  });
});

describe('half-edited fields', () => {
  test.each(['438', '43', '', '43800', '4.38'])(
    '%j replaces neither weight nor the time',
    (text) => {
      const edited = calculator('A')
        .pre('4380')
        .post('4420')
        .wait(9)
        .pre(text)
        .leave()
        .post(text)
        .leave();
      expect(edited.draft()).toMatchObject({ preG: 4380, postG: 4420, takenAt: minute(0) });
    },
  );

  test('four digits of five are held back too', () => {
    expect(calculator('A').pre('10380', '1038').leave().draft().preG).toBe(10_380);
    expect(calculator('A').pre('7000', '1200').draft().preG).toBe(7000);
    expect(calculator('A').pre('7000', '1200').leave().draft().preG).toBe(1200);
  });

  test('a stray fifth digit replaces nothing', () => {
    const slip = calculator('A').pre('1850').post('1872').wait(30).pre('18501').post('18721');
    const kept = { preG: 1850, postG: 1872, takenAt: minute(0) };
    expect([slip.draft(), slip.pre('1850').draft()]).toMatchObject([kept, kept]);
    expect(calculator('A').pre('1000', '10001').draft().preG).toBe(1000);
    expect(calculator('A').pre('1000', '5000').draft().preG).toBe(5000);
    expect(calculator('A').pre('9980').post('10040').draft().postG).toBe(10_040);
    expect(slip.pre('18500').leave().draft()).toMatchObject(kept);
  });

  test('an erased post weight is kept while its field is in use, and gone once she moves on', () => {
    const erased = calculator('B').pre('3270').post('3330', '333', '');
    expect(erased.draft().postG).toBe(3330);
    expect(erased.choose('A').choose('B').state.values).toMatchObject({ pre: '3270', post: '' });
  });

  test('erasing the post weight of a feed over 2 hours old loses neither it nor its time', () => {
    const erased = calculator('A').pre('3210').post('3256').wait(150).post('').leave();
    expect(erased.pre('3215').post('3260').draft()).toMatchObject({
      preG: 3215,
      postG: 3260,
      takenAt: minute(0),
    });
  });

  test('a real weight of three digits is kept once its field is left', () => {
    expect(calculator('A').pre('950').draft()).toBeUndefined();
    expect(calculator('A').pre('950').leave().post('958').draft()).toMatchObject({
      preG: 950,
      postG: 958,
    });
  });

  test('a post weight typed first is kept with the pre weight', () => {
    expect(calculator('A').post('3238').pre('321', '3210').draft()).toMatchObject({
      preG: 3210,
      postG: 3238,
    });
  });

  test('a note past its limit does not replace the kept one', () => {
    const noted = calculator('A').pre('3210').send('noteTyped', { text: 'Calm' });
    expect(noted.send('noteTyped', { text: 'x'.repeat(121) }).draft().note).toBe('Calm');
  });
});

describe('the bare calculator', () => {
  const withWaiting = (post) => calculator('A').pre('3210').post(post).restart();

  test('is marked as left over, and passes nothing on to a new weighing', () => {
    const left = calculator()
      .pre('4000')
      .post('4040')
      .send('sideChosen', { side: 'left' })
      .restart();
    expect(left.state.notice).toBe('leftOver');
    expect(left.pre('3210').state).toMatchObject({
      notice: undefined,
      values: { post: '', side: null },
    });
  });

  test('keeps that mark on a left-over feed that is given to a patient', () => {
    const given = calculator().pre('3310').post('3380').restart().choose('B');
    expect(given.restart('B').state.notice).toBe('leftOver');
    expect(calculator().pre('3310').choose('B').restart('B').state.notice).toBeUndefined();
  });

  test('passes on nothing of a left-over feed that she has erased', () => {
    const erased = () =>
      calculator().pre('3310').post('3330').wait(7200).restart().pre('').post('');
    const fresh = { id: expect.any(String), patientId: 'B', preG: 3270, takenAt: minute(7200) };
    expect(erased().choose('B').pre('3270').draft()).toEqual(fresh);
    expect(erased().pre('3270').choose('B').draft()).toEqual(fresh);
  });

  test('gives a post weight to a patient whose pre weight is waiting', () => {
    expect(withWaiting('').post('3242').choose('A').draft().postG).toBe(3242);
    expect(withWaiting('3240').post('3242').choose('A').draft().postG).toBe(3240);
    const leftOver = withWaiting('').pre('3300').post('3342').restart().pre('');
    expect(leftOver.choose('A').state.values.post).toBe('');
    const typedOver = withWaiting('').pre('4100').restart().pre('').post('3256').choose('A');
    expect([typedOver.draft().postG, typedOver.restart().draft().postG]).toEqual([3256, undefined]);
  });

  test('gives its weight to the first patient chosen, and to no other', () => {
    const { values, drafts } = calculator().pre('3210').choose('A').choose('B').state;
    expect([values.pre, drafts.map(({ patientId }) => patientId)]).toEqual(['', ['A']]);
  });

  test('keeps what is half typed when a patient is chosen', () => {
    expect(calculator().post('3238').choose('A').state.values.post).toBe('3238');
  });

  test('asks when the patient has a different weight waiting', () => {
    const asked = () => withWaiting('').pre('3270').choose('A');
    expect(asked().state).toMatchObject({ conflictId: 'A', patientId: undefined });
    expect(asked().send('typedWeightChosen').state.drafts).toMatchObject([
      { patientId: 'A', preG: 3270 },
    ]);
    expect(asked().send('waitingWeightChosen').state).toMatchObject({
      values: { pre: '3210' },
      drafts: { length: 2 },
    });
    expect(asked().send('conflictCancelled').state.conflictId).toBeUndefined();
    expect(withWaiting('3240').pre('3210').post('3250').choose('A').state.conflictId).toBe('A');
  });

  test('does not ask when the weights are the same, or the waiting one has lapsed', () => {
    expect(
      withWaiting('').wait(30).pre('3210').post('3240').choose('A').state.drafts,
    ).toMatchObject([{ patientId: 'A', postG: 3240, takenAt: minute(0) }]);
    expect(withWaiting('').wait(120).pre('3270').choose('A').draft()).toMatchObject({
      patientId: 'A',
      preG: 3270,
    });
  });
});

test('"Other side" never replaces a feed that is waiting', () => {
  expect(calculator('A').pre('3210').send('sittingContinued', { preG: 3238 }).draft().preG).toBe(
    3210,
  );
});

test('saving clears a draft with the same pre weight, but never a twin’s', () => {
  const feed = { id: 'f', patientId: 'A', preG: 3210 };
  const drafts = [
    { preG: 3210 },
    { patientId: 'A', preG: 3210 },
    { patientId: 'B', preG: 3210 },
    { preG: 3211 },
  ];
  expect(drafts.map((draft) => isSavedBy(draft, feed))).toEqual([true, true, false, false]);
});
