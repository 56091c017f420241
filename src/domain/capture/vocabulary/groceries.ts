import { defineTerms, defineWords } from "./defineWords";

/** Food and household supplies, in the singular. A longer term wins over the words in it. */
export const GROCERIES = defineTerms(`
  grocery, fruit, apple, apricot, avocado, banana, berry, blackberry, blueberry, cantaloupe, cherry, clementine, coconut,
  cranberry, fig, grape, grapefruit, kiwi, lemon, lime, mandarin, mango, melon, nectarine, orange, papaya, peach, pear,
  pineapple, plantain, plum, pomegranate, prune, raisin, raspberry, rhubarb, satsuma, strawberry, sultana, tangerine,
  watermelon, veg, veggie, vegetable, artichoke, arugula, asparagus, aubergine, bean, beet, beetroot, bok choy, broccoli,
  cabbage, carrot, cauliflower, celery, chard, chickpea, chili, chilli, corn, courgette, cucumber, edamame, eggplant,
  fennel, garlic, ginger, greens, jalapeno, kale, leek, lentil, lettuce, mushroom, okra, olive, onion, parsnip, pea,
  pepper, potato, pumpkin, radish, romaine, salad, scallion, shallot, spinach, sprout, squash, swede, sweetcorn, tomato,
  turnip, yam, zucchini, cherry tomato, herb, basil, chive, cilantro, coriander, dill, mint, oregano, parsley, rosemary,
  sage, thyme, bay leaf, bay leaves, spice, cinnamon, cumin, nutmeg, paprika, turmeric, vanilla, salt, seasoning, extract,
  milk, oat milk, almond milk, soy milk, coconut milk, chocolate milk, buttermilk, butter, peanut butter, almond butter,
  margarine, ghee, cream, ice cream, sour cream, cream cheese, creamer, creme fraiche, half and half, custard, yogurt,
  yoghurt, kefir, egg, cheese, goat cheese, brie, cheddar, feta, gouda, halloumi, mascarpone, mozzarella, paneer, parmesan,
  ricotta, cheddar cheese, feta cheese, parmesan cheese, meat, bacon, beef, brisket, burger, chicken, chorizo, ham,
  hot dog, lamb, meatball, mince, pepperoni, pork, prosciutto, ribs, salami, sausage, steak, turkey, fish, cod, crab,
  haddock, mackerel, prawn, salmon, sardine, shrimp, tilapia, tuna, anchovy, fish finger, tofu, tempeh, cold cuts, bread,
  garlic bread, banana bread, pita bread, naan bread, bagel, baguette, brioche, bun, ciabatta, croissant, crumpet, loaf,
  muffin, naan, pita, pitta, roll, scone, sourdough, tortilla, wrap, breadcrumb, pancake, waffle, pastry, donut, doughnut,
  cake, pie, pizza, cereal, cornflakes, granola, muesli, oat, oatmeal, porridge, rice, couscous, quinoa, pasta, lasagne,
  lasagna, macaroni, noodle, penne, ramen, spaghetti, gnocchi, flour, cornstarch, cornflour, sugar, yeast, baking powder,
  baking soda, cocoa, honey, jam, jelly, marmalade, marmite, nutella, syrup, oil, vinegar, ketchup, mayo, mayonnaise,
  mustard, pesto, relish, salsa, guacamole, hummus, tahini, miso, kimchi, pickle, chutney, gravy, sauce, soy sauce,
  applesauce, sriracha, passata, dressing, soup, broth, stock cube, snack, almond, cashew, nut, peanut, pecan, pistachio,
  walnut, biscuit, candy, chip, chocolate, cookie, cracker, crisp, fries, gum, marshmallow, popcorn, popsicle, pretzel,
  sweets, granola bar, protein bar, coffee, cold brew, decaf, tea, teabag, tea bag, juice, cider, coke, cola, cordial,
  kombucha, lemonade, seltzer, smoothie, soda, tonic, water, ice, beer, lager, wine, prosecco, champagne, gin, rum, vodka,
  whiskey, whisky, toilet paper, toilet roll, loo roll, paper towel, kitchen roll, kitchen towel, tissue, kleenex, napkin,
  paper plate, foil, cling film, clingfilm, plastic wrap, parchment paper, baking paper, bin bag, bin liner, trash bag,
  garbage bag, rubbish bag, sandwich bag, freezer bag, ziploc bag, coffee filter, detergent, dish soap, hand soap, soap,
  washing up liquid, washing-up liquid, washing powder, laundry detergent, laundry pod, dishwasher tablet, dishwasher pod,
  dishwasher salt, rinse aid, fabric softener, dryer sheet, bleach, disinfectant, toilet cleaner, glass cleaner,
  oven cleaner, cleaning spray, cleaning supply, air freshener, sponge, scourer, wipe, battery, light bulb, lightbulb,
  shampoo, conditioner, shower gel, body wash, deodorant, toothpaste, toothbrush, floss, mouthwash, razor, razor blade,
  shaving cream, lotion, sunscreen, sanitizer, cotton bud, cotton wool, q-tip, tampon, plasters, band-aid, diaper, nappy,
  baby food, baby formula, formula, cat food, dog food, pet food, cat litter, kitty litter, dog treat, kibble, porridge oats, rolled oats, rasher, gammon, black pudding, soda bread, rye bread, cornbread,
  flatbread, focaccia, roti, chapati, wonton, dumpling, taco, tortilla chip, taco shell, duck, veal, venison, oxtail, lobster,
  mussel, clam, scallop, trout, halibut, pollock, kipper, bratwurst, pastrami, lunch meat, jerky, camembert, gruyere,
  provolone, stilton, queso, lard, shortening, molasses, treacle, agave, stevia, sweetener, gelatin, sprinkles, icing,
  frosting, pudding, sorbet, gelato, lolly, brownie, cupcake, digestive, shortbread, oatcake, rice cake, weetabix, cheerios,
  oreo, barley, bulgur, polenta, semolina, cornmeal, grits, masa, dal, orzo, fusilli, rigatoni, linguine, ravioli,
  tortellini, udon, seaweed, nori, sauerkraut, gherkin, caper, horseradish, wasabi, harissa, gochujang, tamari, marinara,
  bouillon, chicken stock, beef stock, vegetable stock, veg stock, cardamom, clove, saffron, cayenne, garam masala,
  peppercorn, tarragon, lemongrass, watercress, rocket, collards, spud, butternut, sweet potato, guava, lychee,
  persimmon, honeydew, currant, hazelnut, macadamia, chia, flaxseed, espresso, matcha, chai, gatorade, pepsi, sprite,
  energy drink, ginger ale, ale, tequila, bourbon, sherry, oj,  tin foil, tinfoil, wax paper, dishcloth,
  dish cloth, rubber glove, stain remover, descaler, firelighter, matches, face wash, moisturizer, moisturiser, hand wash,
  sun cream, sanitary pad, cotton pad, cotton ball, baby wipe, wet wipe, bog roll, tp, vegemite, bovril, milo, capsicum, silverbeet, tim tam, weet-bix, hobnob, branston`);

/** Join the singular grocery before them into one product: "apple juice", "chicken thighs". */
export const GROCERY_HEADS = defineWords(`
  juice sauce soup oil vinegar powder paste puree stock broth syrup extract seasoning dressing jam flour chip crisp
  cracker cake pie bun roll wrap noodle bean seed flake leaf leaves breast thigh wing drumstick fillet chop steak mince
  nugget slice stick bar pod cube mix muffin cookie biscuit burger water tea salad yogurt yoghurt sausage`);

/** Never describe the grocery after them, so "milk tea" in a dictated list is two entries. */
export const STANDALONE_GROCERIES = defineWords(
  "milk bread butter cheese juice yogurt yoghurt cereal flour sugar coffee",
);

/** Describe the grocery after them: "frozen peas". */
export const GROCERY_MODIFIERS = defineWords(`
  some more a an fresh frozen dried canned tinned organic whole skim skimmed semi-skimmed low-fat ground minced sliced
  shredded grated chopped smoked baked unsalted salted plain greek sparkling still sweet hot red green white brown black
  dark large small baby spring bell string cottage double single heavy whipping maple sesame soy almond oat wheat rye
  gluten-free free-range deli kidney basmati jasmine balsamic aa aaa dish laundry`);

/** Name one thing, so their "and" separates nothing. */
export const FIXED_PAIRS = defineTerms(`
  mac and cheese, macaroni and cheese, salt and pepper, salt and vinegar, fish and chips, half and half, sweet and sour,
  peanut butter and jelly, cheese and onion, cream and onion, cookies and cream, pork and beans, fruit and nut,
  gin and tonic, rum and raisin, oil and vinegar, surf and turf, ben and jerry's, head and shoulders, arm and hammer,
  m and ms, m and m's, black and white, nuts and bolts, pots and pans, dustpan and brush, pen and paper, q and a, r and d,
  p and l, terms and conditions, health and safety, research and development, profit and loss, bed and breakfast,
  pros and cons, show and tell, meet and greet, wash and fold, cut and color, cut and colour, park and ride, click and collect,
  pick and mix, stop and shop, track and field, hide and seek, copy and paste, drag and drop`);

/** A list with one of these in its name takes the groceries. */
export const GROCERY_LIST_WORDS = defineWords("grocery shopping supermarket");

/** Do not identify a list whose name has other words: "club" in "Football club". */
export const GENERIC_LIST_WORDS = defineWords(`
  list stuff thing item task todo to-do project job plan planning idea note misc general other club team group new old
  big little side day week year spring summer autumn fall winter trip`);

/** Make the grocery word after them something else: "engine oil", "car battery". */
export const NON_GROCERY_MODIFIERS = defineWords(`
  heating engine motor hydraulic chain gear brake fuel car van truck bike tractor laptop phone camera drill watch road rock
  pool seed wood bark paint wedding gift bubble shrink guitar computer hose duct pipe wall roof`);

/** Plurals that describe the noun after them, so no entry ends there: "sports socks". */
export const PLURAL_MODIFIERS = defineWords(`
  sports kids sales arts crafts savings benefits brussels christmas xmas mens womens ladies boys girls childrens operations
  accounts materials drinks electronics news physics maths series parts lens swiss`);
